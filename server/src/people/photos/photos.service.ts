import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../platform/database/database';
import { found } from '../../platform/http/refusal';
import { UsersService } from '../users/users.service';
import { photos, type UserRow } from '../users/users.tables';
import { toPortrait } from './portrait';

@Injectable()
export class PhotosService {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
  ) {}

  async read(id: string): Promise<Buffer> {
    return (await this.db.select().from(photos).where(eq(photos.id, id)).then(found)).content;
  }

  async save(userId: string, upload: Buffer): Promise<UserRow> {
    const portrait = await toPortrait(upload);
    return this.db.transaction((tx) => this.users.setPhoto(tx, userId, portrait));
  }

  async remove(userId: string): Promise<UserRow> {
    await this.db.transaction((tx) => this.users.removePhoto(tx, userId));
    return this.users.get(userId);
  }
}
