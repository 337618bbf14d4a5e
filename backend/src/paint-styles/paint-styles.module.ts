import { Module } from '@nestjs/common';
import { PaintingsModule } from '../paintings/paintings.module';
import { SyncModule } from '../sync/sync.module';
import { PaintStylesController } from './paint-styles.controller';
import { PaintStylesService } from './paint-styles.service';

@Module({
  imports: [PaintingsModule, SyncModule],
  controllers: [PaintStylesController],
  providers: [PaintStylesService],
})
export class PaintStylesModule {}
