import { z } from 'zod';
import { userSchema } from '../users/schemas';

export const CLIENT_ID = 'dustbook';

/** The query of `GET /auth/authorize`, as in RFC 6749 and RFC 7636. */
export const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,512}$/),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const continuationFormSchema = z.object({ continuationToken: z.string() });

export const sessionInputSchema = z
  .object({
    code: z.string().min(1).max(256),
    codeVerifier: z.string().min(43).max(128),
    redirectUri: z.string().min(1).max(2048),
  })
  .meta({ id: 'SessionInput' });
export type SessionInput = z.infer<typeof sessionInputSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
