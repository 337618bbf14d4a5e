import { Injectable } from '@nestjs/common';
import { AuthService } from '../auth/auth.service';
import { PrismaService } from '../prisma/prisma.service';

@Injectable()
export class AccountService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly auth: AuthService,
  ) {}

  /** Every table that is keyed by the account cascades from its row. */
  async erase(userId: string): Promise<void> {
    await this.prisma.$transaction(async (db) => {
      const user = await db.user.findUnique({ where: { id: userId } });
      if (!user) return;
      await this.auth.forget(db, user.address);
      await db.user.deleteMany({ where: { id: userId } });
    });
  }
}
