import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AuthorizeController } from './authorize.controller';
import { CredentialService } from './credential.service';
import { EmailService } from './email.service';
import { PasswordResetController } from './password-reset.controller';
import { SessionController } from './session.controller';
import { SessionService } from './session.service';

@Module({
  controllers: [AuthorizeController, PasswordResetController, SessionController],
  providers: [
    CredentialService,
    EmailService,
    SessionService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [CredentialService, EmailService, SessionService],
})
export class AuthModule {}
