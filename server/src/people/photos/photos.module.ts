import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Module({ imports: [UsersModule], controllers: [PhotosController], providers: [PhotosService] })
export class PhotosModule {}
