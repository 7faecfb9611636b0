import { Module } from '@nestjs/common';
import { DisputesModule } from './disputes/disputes.module';
import { ModerationModule } from './moderation/moderation.module';
import { PrivacyModule } from './privacy/privacy.module';
import { ReviewsModule } from './reviews/reviews.module';

@Module({ imports: [ReviewsModule, DisputesModule, ModerationModule, PrivacyModule] })
export class TrustModule {}
