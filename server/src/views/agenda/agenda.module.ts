import { Module } from '@nestjs/common';
import { AgendaController } from './agenda.controller';
import { GamesService } from './games.service';
import { OrganizedService } from './organized.service';

@Module({ controllers: [AgendaController], providers: [GamesService, OrganizedService] })
export class AgendaModule {}
