import type { accountEndpoints } from '@bluehour/core/api/accounts';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { changeEmail } from './change-email';
import { sendEmailCode } from './email-codes';
import { signInByEmail } from './email-sign-in';
import { networkOf } from './network';
import { editProfile, readProfile } from './profiles';
import { storePushToken } from './push-token';
import { replaceAvatar } from './replace-avatar';
import { endSession } from './sessions';
import { returnFromProvider, sendToProvider } from './social-redirects';
import { exchangeSocialCode } from './social-sign-in';

const withIp = <Body>(body: Body, request: Request): Body & { ip: string } => ({
  ...body,
  ip: networkOf(request.ip ?? ''),
});

export function accountRoutes(
  context: ServerContext,
): Handlers<Omit<typeof accountEndpoints, 'DELETE /me'>> {
  return {
    'POST /auth/email/start': ({ body, request }) =>
      sendEmailCode(context, withIp(body, request), null),
    'POST /auth/email/verify': ({ body, request }) =>
      signInByEmail(context, withIp(body, request), body.linkToken),
    'GET /auth/oidc/:provider/start': ({ params, query, request }) =>
      sendToProvider(context, params.provider, withIp(query, request)),
    'GET /auth/oidc/:provider/callback': ({ params, query }) =>
      returnFromProvider(context, params.provider, query),
    'POST /auth/oidc/:provider/callback': ({ params, body }) =>
      returnFromProvider(context, params.provider, body),
    'POST /auth/oidc/exchange': ({ body }) => exchangeSocialCode(context, body),
    'POST /auth/sign-out': ({ caller }) => endSession(context.db, caller.tokenHash),

    'GET /me': ({ caller }) => readProfile(context.db, caller.id),
    'PATCH /me': ({ caller, body }) => editProfile(context, caller.id, body),
    'POST /me/email/start': ({ caller, body, request }) =>
      sendEmailCode(context, withIp(body, request), caller.id),
    'POST /me/email/verify': ({ caller, body, request }) =>
      changeEmail(context, caller.id, withIp(body, request)),
    'POST /me/avatar': ({ caller, body }) => replaceAvatar(context, caller.id, body),
    'PUT /me/push-token': ({ caller, body }) => storePushToken(context, caller, body),
  };
}
