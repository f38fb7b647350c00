import {
  alerts,
  deviceInput,
  emailChange,
  emailConfirmation,
  type Profile,
  profile,
  profileInput,
  type Summary,
  summary,
} from '@ideas/contract';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Describe, dto, PerMinute } from '../../common/http/route';
import { Admit, Me, Origin, type Viewer } from '../../common/http/viewer';
import { Problem } from '../../common/problem';
import { Database } from '../../database/database';
import { CredentialService } from '../auth/credential.service';
import { EmailService } from '../auth/email.service';
import { ProfileService } from './profile.service';
import { summaryOf } from './summary.repository';

class ProfileInput extends dto(profileInput) {}
class Alerts extends dto(alerts) {}
class DeviceInput extends dto(deviceInput) {}
class EmailChange extends dto(emailChange) {}
class EmailConfirmation extends dto(emailConfirmation) {}

@Controller('me')
export class ProfileController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly credentials: CredentialService,
    private readonly emails: EmailService,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  @Get()
  @Admit('also-while-deleting')
  @Describe('My profile and plan', profile)
  get(@Me() { id }: Viewer): Promise<Profile> {
    return this.profiles.get(id);
  }

  @Get('summary')
  @Describe('The counts behind badges and system groups', summary)
  summary(@Me() { id }: Viewer): Promise<Summary> {
    return summaryOf(this.db, id, this.clock.now());
  }

  @Put('profile')
  @PerMinute(30)
  @Describe('Set my name and handle', profile)
  rename(@Me() { id }: Viewer, @Body() input: ProfileInput): Promise<Profile> {
    return this.profiles.rename(id, input);
  }

  @Put('alerts')
  @Describe('Choose which notifications raise an alert', profile)
  setAlerts(@Me() { id }: Viewer, @Body() input: Alerts): Promise<Profile> {
    return this.profiles.setAlerts(id, input);
  }

  @Post('invite-code')
  @Describe('Replace my invite code', profile)
  renewInviteCode(@Me() { id }: Viewer): Promise<Profile> {
    return this.profiles.renewInviteCode(id);
  }

  @Put('device')
  @Describe("Register this device's push token")
  registerDevice(@Me() viewer: Viewer, @Body() input: DeviceInput): Promise<void> {
    return this.profiles.registerDevice(viewer, input);
  }

  @Put('email')
  @Describe('Change my address, which then needs confirming', profile)
  async changeEmail(
    @Me() { id }: Viewer,
    @Body() { email, password }: EmailChange,
    @Origin() origin: string,
  ): Promise<Profile> {
    const current = await this.profiles.get(id);
    await this.credentials.verify({ email: current.email, password, origin }).catch((error) => {
      const wrong = error instanceof Problem && error.code === 'WRONG_PASSWORD';
      throw wrong ? new Problem('WRONG_PASSWORD') : error;
    });
    await this.emails.change(id, email);
    return this.profiles.get(id);
  }

  @Post('email/confirm')
  @Describe('Confirm my address with the mailed code', profile)
  async confirmEmail(@Me() { id }: Viewer, @Body() { code }: EmailConfirmation): Promise<Profile> {
    await this.emails.confirm(id, code);
    return this.profiles.get(id);
  }

  @Post('email/resend')
  @Describe('Mail me a new code')
  resendCode(@Me() { id }: Viewer): Promise<void> {
    return this.emails.resend(id);
  }
}
