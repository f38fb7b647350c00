import { email, newPassword, opaque } from '@ideas/contract';
import { Body, Get, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { PerMinute } from '../../common/http/route';
import { BLANK_FORM, formValues, refusedForm } from '../../common/pages/form';
import { PageController, sendPage } from '../../common/pages/page';
import { forgotPage, linkSentPage, passwordChangedPage, resetPage } from './auth-pages';
import { CredentialService } from './credential.service';

const resetLink = z.object({ token: opaque(200) });

@PageController('auth')
@PerMinute(30)
export class PasswordResetController {
  constructor(private readonly credentials: CredentialService) {}

  @Get('forgot')
  askForAddress(@Res() reply: FastifyReply): void {
    sendPage(reply, forgotPage(BLANK_FORM));
  }

  @Post('forgot')
  async mailLink(@Body() body: unknown, @Res() reply: FastifyReply): Promise<void> {
    const values = formValues(body);
    try {
      await this.credentials.mailResetLink(z.object({ email }).parse(values).email);
      sendPage(reply, linkSentPage);
    } catch (error) {
      sendPage(reply, forgotPage(refusedForm(values, error)));
    }
  }

  @Get('reset')
  askForPassword(@Query() query: object, @Res() reply: FastifyReply): void {
    sendPage(reply, resetPage(resetLink.parse(query).token, BLANK_FORM));
  }

  @Post('reset')
  async reset(@Body() body: unknown, @Res() reply: FastifyReply): Promise<void> {
    const values = formValues(body);
    const { token } = resetLink.parse(values);
    try {
      await this.credentials.resetPassword(
        token,
        z.object({ password: newPassword }).parse(values).password,
      );
      sendPage(reply, passwordChangedPage);
    } catch (error) {
      sendPage(reply, resetPage(token, refusedForm(values, error)));
    }
  }
}
