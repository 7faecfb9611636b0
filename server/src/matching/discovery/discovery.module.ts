import { Module } from '@nestjs/common';
import { UsersModule } from '../../people/users/users.module';
import { DiscoveryController } from './discovery.controller';
import { FavouritesService } from './favourites.service';
import { NearbyAthletesService } from './nearby-athletes.service';

@Module({
  imports: [UsersModule],
  controllers: [DiscoveryController],
  providers: [FavouritesService, NearbyAthletesService],
  exports: [FavouritesService],
})
export class DiscoveryModule {}
