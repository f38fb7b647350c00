import { type Profile, profile, purchaseInput } from '@ideas/contract';
import { Body, Controller, Post } from '@nestjs/common';
import { Describe, dto, PerMinute } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { BillingService } from './billing.service';

class PurchaseInput extends dto(purchaseInput) {}

@Controller('me/purchase')
export class BillingController {
  constructor(private readonly billing: BillingService) {}

  @Post()
  @PerMinute(30)
  @Describe('Have a purchase confirmed', profile)
  purchase(@Me() viewer: Viewer, @Body() input: PurchaseInput): Promise<Profile> {
    return this.billing.purchase(viewer.id, input);
  }
}
