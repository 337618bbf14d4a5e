/// Phones choose every id, the family's own too, so each synced table is keyed by the owning account.
model Family {
  userId      String    @db.Uuid
  id          String    @db.Uuid
  version     BigInt
  ownerUserId String    @db.Uuid
  name        String
  currency    String
  timeZone    String
  pinHash     String
  pinResetAt  DateTime? @db.Timestamptz(3)
  createdAt   DateTime  @db.Timestamptz(3)

  user           User             @relation(fields: [userId], references: [id], onDelete: Cascade)
  score          Score?
  children       Child[]
  paintStyles    PaintStyle[]
  questlines     Questline[]
  lessonProgress LessonProgress[]
  scoreEvents    ScoreEvent[]

  @@id([userId, id])
  @@unique([userId])
  @@map("families")
}

model Child {
  userId          String    @db.Uuid
  id              String    @db.Uuid
  version         BigInt
  familyId        String    @db.Uuid
  name            String
  birthYear       Int?
  colour          String
  spendPercent    Int
  sharePercent    Int
  pausedFrom      DateTime? @db.Date
  pausedUntil     DateTime? @db.Date
  lastAllowanceOn DateTime? @db.Date
  createdAt       DateTime  @db.Timestamptz(3)

  family           Family            @relation(fields: [userId, familyId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)
  jars             Jar[]
  questlines       Questline[]
  deposits         Deposit[]
  chores           Chore[]
  allowances       Allowance[]
  interestSettings InterestSetting[]

  @@id([userId, id])
  @@index([userId, version])
  @@map("children")
}

model Score {
  userId         String    @db.Uuid
  id             String    @db.Uuid
  version        BigInt
  points         Int
  firstWeek      DateTime? @db.Date
  weeklyDeposits Int[]

  family Family @relation(fields: [userId, id], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@map("scores")
}

model ScoreEvent {
  userId    String      @db.Uuid
  id        String      @db.Uuid
  version   BigInt
  familyId  String      @db.Uuid
  points    Int
  reason    ScoreReason
  createdAt DateTime    @db.Timestamptz(3)

  family Family @relation(fields: [userId, familyId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@map("scoreEvents")
}

model LessonProgress {
  userId      String   @db.Uuid
  id          String   @db.Uuid
  version     BigInt
  lessonId    String
  familyId    String   @db.Uuid
  completedAt DateTime @db.Timestamptz(3)

  family Family @relation(fields: [userId, familyId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@map("lessonProgress")
}

enum ScoreReason {
  deposit
  chore
  lesson
  goal
  streak
}
