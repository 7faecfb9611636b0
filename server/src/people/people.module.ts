import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PhotosModule } from './photos/photos.module';
import { UsersModule } from './users/users.module';

@Module({ imports: [UsersModule, PhotosModule, AuthModule, NotificationsModule] })
export class PeopleModule {}
