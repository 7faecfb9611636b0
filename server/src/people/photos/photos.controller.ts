import { Controller, Header, Req, StreamableFile } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type Call, Input } from '../../platform/http/call';
import { Refusal } from '../../platform/http/refusal';
import { Serve } from '../../platform/http/serve';
import type { UserRow } from '../users/users.tables';
import { PhotosService } from './photos.service';

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  try {
    const upload = await (await request.file())?.toBuffer();
    if (upload) return upload;
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw new Refusal('photo_too_large');
  }
  throw new Refusal('not_an_image');
}

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Serve('savePhoto')
  async save(
    @Input() { viewer }: Call<'savePhoto'>,
    @Req() request: FastifyRequest,
  ): Promise<UserRow> {
    return this.photos.save(viewer.id, await uploadOf(request));
  }

  @Serve('removePhoto')
  remove(@Input() { viewer }: Call<'removePhoto'>): Promise<UserRow> {
    return this.photos.remove(viewer.id);
  }

  // Private, so that no proxy goes on showing a photo that has been removed.
  @Serve('photo')
  @Header('cache-control', 'private, max-age=31536000, immutable')
  async read(@Input() { params }: Call<'photo'>): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.read(params.id));
  }
}
