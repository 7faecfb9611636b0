import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Access } from '@reforco/contract';
import type { FastifyRequest } from 'fastify';
import { RateLimits } from '../../platform/http/rate-limits';
import { Refusal } from '../../platform/http/refusal';
import { routeOf } from '../../platform/http/serve';
import { SignInsService, type TokenHolder } from './sign-ins.service';

function requireAccess(access: Access, holder: TokenHolder): void {
  if (access === 'admin' && (!holder.admin || holder.suspended)) throw new Refusal('forbidden');
  if (access === 'member' && holder.suspended) throw new Refusal('suspended');
  if (access === 'member' && !holder.hasProfile) throw new Refusal('profile_required');
  if (access === 'recent' && !holder.signedInRecently) throw new Refusal('recent_sign_in_required');
}

/** Holds every request to the access and the rate that its route declares. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly signIns: SignInsService,
    private readonly rateLimits: RateLimits,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { access, rate, method, path } = routeOf(context);
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    if (access !== 'open') {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const holder = token && (await this.signIns.holderOf(token));
      if (!holder) throw new Refusal('signed_out');
      requireAccess(access, holder);
      request.viewer = holder;
    }
    if (rate)
      await this.rateLimits.spend(`${method} ${path}`, request.viewer?.id ?? request.ip, rate);
    return true;
  }
}
