import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { UsersService } from './users.service';
import type { UserRow } from './users.tables';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Serve('me')
  me(@Input() { viewer }: Call<'me'>): Promise<UserRow> {
    return this.users.get(viewer.id);
  }

  @Serve('saveProfile')
  saveProfile(@Input() { viewer, body }: Call<'saveProfile'>): Promise<UserRow> {
    return this.users.saveProfile(viewer.id, body);
  }

  @Serve('savePreferences')
  savePreferences(@Input() { viewer, body }: Call<'savePreferences'>): Promise<UserRow> {
    return this.users.savePreferences(viewer.id, body);
  }
}
