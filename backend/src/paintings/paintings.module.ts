import { Module } from '@nestjs/common';
import { ImagesService } from './images.service';
import { PaintingsController } from './paintings.controller';

@Module({ controllers: [PaintingsController], providers: [ImagesService], exports: [ImagesService] })
export class PaintingsModule {}
