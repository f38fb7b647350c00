import { type ServerInfo, serverInfo } from '@ideas/contract';
import { Controller, Get, Res } from '@nestjs/common';
import { ApiExcludeEndpoint } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Settings } from '../../common/config/settings';
import { Describe } from '../../common/http/route';
import { Admit } from '../../common/http/viewer';
import { sendPage } from '../../common/pages/page';
import { privacyPage } from './privacy-page';
import { termsPage } from './terms-page';

@Controller()
@Admit('anyone')
export class SiteController {
  constructor(private readonly settings: Settings) {}

  @Get('info')
  @Describe('Who runs this server, and what it accepts', serverInfo)
  info(): ServerInfo {
    const { operator, production } = this.settings;
    return {
      operatorName: operator.name,
      contactEmail: operator.email,
      acceptsLocalPurchases: !production,
    };
  }

  @Get('terms')
  @ApiExcludeEndpoint()
  terms(@Res() reply: FastifyReply): void {
    sendPage(reply, termsPage(this.settings));
  }

  @Get('privacy')
  @ApiExcludeEndpoint()
  privacy(@Res() reply: FastifyReply): void {
    sendPage(reply, privacyPage(this.settings));
  }
}
