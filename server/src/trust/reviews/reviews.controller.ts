import { Controller } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { readReview } from './reviews.queries';
import { ReviewsService } from './reviews.service';

@Controller()
export class ReviewsController {
  constructor(
    private readonly db: Database,
    private readonly submissions: Submissions,
    private readonly reviews: ReviewsService,
  ) {}

  @Serve('review')
  async review(
    @Input() { viewer, params, body, submission, language }: Call<'review'>,
  ): Promise<Answer<'review'>> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.reviews.write(tx, params.id, viewer.id, body),
    );
    return readReview(this.db, id, language);
  }
}
