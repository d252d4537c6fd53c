import { aboutSchema, PRIVACY_PATH } from '@/src/domain/contract/about';

import { type Operator, privacyPage } from './privacyPage';
import type { Api } from '../../context';
import { PUBLIC } from '../../http/openApi';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export function operatorRoutes(api: Api, operator: Operator): void {
    api.get(
        '/about',
        { schema: { ...PUBLIC, summary: 'Who runs this server', response: { 200: aboutSchema } } },
        async () => ({ operatorName: operator.name ?? null, operatorContact: operator.contact ?? null }),
    );

    api.get(PRIVACY_PATH, { schema: { hide: true } }, (_request, reply) =>
        reply
            .type('text/html; charset=utf-8')
            .headers({ 'content-security-policy': POLICY, 'referrer-policy': 'no-referrer' })
            .send(privacyPage(operator)),
    );
}
