import { type Session, session, sessionRequest } from '@ideas/contract';
import { Body, Controller, Delete, Post } from '@nestjs/common';
import { Describe, dto } from '../../common/http/route';
import { Admit, Me, type Viewer } from '../../common/http/viewer';
import { SessionService } from './session.service';

class SessionRequest extends dto(sessionRequest) {}

@Controller('auth/session')
export class SessionController {
  constructor(private readonly sessions: SessionService) {}

  @Post()
  @Admit('anyone')
  @Describe('Trade the code from /auth/authorize for a token', session, 201)
  open(@Body() { code, codeVerifier }: SessionRequest): Promise<Session> {
    return this.sessions.open(code, codeVerifier);
  }

  @Delete()
  @Admit('also-while-deleting')
  @Describe('Sign out')
  close(@Me() viewer: Viewer): Promise<void> {
    return this.sessions.close(viewer);
  }
}
