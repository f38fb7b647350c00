import { APP_REDIRECT_URI, email, newPassword, opaque, password } from '@ideas/contract';
import { Body, Get, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { Origin } from '../../common/http/viewer';
import { BLANK_FORM, formValues, refusedForm } from '../../common/pages/form';
import { PageController, sendPage } from '../../common/pages/page';
import { Problem } from '../../common/problem';
import { newSecret } from '../../common/secrets';
import { Database } from '../../database/database';
import { signInPage, signUpPage } from './auth-pages';
import { CredentialService } from './credential.service';
import { storeCode } from './one-time-codes';

const authorizeRequest = z.object({
  intent: z.enum(['sign-up', 'sign-in']).default('sign-in'),
  redirect_uri: z.string(),
  state: opaque(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
type AuthorizeRequest = z.infer<typeof authorizeRequest>;

const signInForm = z.object({ email, password });
const signUpForm = z.object({
  email,
  password: newPassword,
  terms: z.stringbool().catch(false).refine(Boolean, 'Accept the terms to create an account.'),
});

const PAGES = { 'sign-up': signUpPage, 'sign-in': signInPage };

/** The hosted sign-up and sign-in page. It sets no cookie: PKCE and `state` bind it to the app. */
@PageController('auth/authorize')
export class AuthorizeController {
  constructor(
    private readonly credentials: CredentialService,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  @Get()
  show(@Query() query: object, @Res() reply: FastifyReply): void {
    const request = this.checked(query);
    sendPage(reply, PAGES[request.intent](request, BLANK_FORM));
  }

  @Post()
  async submit(
    @Query() query: object,
    @Body() body: unknown,
    @Origin() origin: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const values = formValues(body);
    const request = this.checked({ ...query, ...values });
    try {
      const profileId =
        request.intent === 'sign-up'
          ? await this.credentials.signUp({ ...signUpForm.parse(values), origin })
          : await this.credentials.verify({ ...signInForm.parse(values), origin });
      const code = newSecret();
      const grant = {
        purpose: 'sign-in',
        code,
        profileId,
        challenge: request.code_challenge,
      } as const;
      await storeCode(this.db, grant, this.clock.now());
      reply.redirect(
        `${request.redirect_uri}?${new URLSearchParams({ code, state: request.state })}`,
        303,
      );
    } catch (error) {
      sendPage(reply, PAGES[request.intent](request, refusedForm(values, error)));
    }
  }

  private checked(given: object): AuthorizeRequest {
    const { data } = authorizeRequest.safeParse(given);
    const registered = [APP_REDIRECT_URI, `${this.settings.webAppUrl}/callback`];
    if (data && registered.includes(data.redirect_uri)) return data;
    throw new Problem('INVALID', {
      message: `This sign-in link is not valid. Start again in the app, or at ${this.settings.webAppUrl}.`,
    });
  }
}
