import { email, password } from '@ideas/contract';
import { Body, Get, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { PerMinute } from '../../common/http/route';
import { Origin } from '../../common/http/viewer';
import { BLANK_FORM, formValues, refusedForm } from '../../common/pages/form';
import { PageController, sendPage } from '../../common/pages/page';
import { CredentialService } from '../auth/credential.service';
import { DeletionService } from './deletion.service';
import { requestedPage, requestPage } from './deletion-pages';

const requestForm = z.object({
  email,
  password,
  confirm: z.stringbool().catch(false).refine(Boolean, 'Tick the box to delete your account.'),
});

/** The same request as in the app, for people who no longer have it. */
@PageController('delete-account')
@PerMinute(30)
export class DeletionPageController {
  constructor(
    private readonly credentials: CredentialService,
    private readonly deletion: DeletionService,
  ) {}

  @Get()
  show(@Res() reply: FastifyReply): void {
    sendPage(reply, requestPage(BLANK_FORM));
  }

  @Post()
  async submit(
    @Body() body: unknown,
    @Origin() origin: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const values = formValues(body);
    try {
      const id = await this.credentials.verify({ ...requestForm.parse(values), origin });
      sendPage(reply, requestedPage(await this.deletion.request(id)));
    } catch (error) {
      sendPage(reply, requestPage(refusedForm(values, error)));
    }
  }
}
