// Browsers offer `crypto.randomUUID` only over HTTPS; uuid also works on a home network's plain HTTP.
import { v4 } from 'uuid';

export function newId(): string {
    return v4();
}
