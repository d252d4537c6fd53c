import type { ReactElement } from 'react';

import DeleteAccountScreen from '@/src/modules/account/screens/DeleteAccountScreen';
import { SignInHere } from '@/src/modules/auth/components/SignInHere';

export default function DeleteAccount(): ReactElement {
    return <DeleteAccountScreen signInForm={<SignInHere />} />;
}
