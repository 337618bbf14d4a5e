model Questline {
  userId        String          @db.Uuid
  id            String          @db.Uuid
  version       BigInt
  familyId      String          @db.Uuid
  childId       String?         @db.Uuid
  title         String
  targetMinor   BigInt
  savedMinor    BigInt
  owedMinor     BigInt
  promisedMinor BigInt
  targetDate    DateTime?       @db.Date
  status        QuestlineStatus
  styleId       String
  paintingId    String          @db.Uuid
  matchPercent  Int
  bestMilestone Int
  awardId       String?         @db.Uuid
  createdAt     DateTime        @db.Timestamptz(3)
  completedAt   DateTime?       @db.Timestamptz(3)

  family     Family      @relation(fields: [userId, familyId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)
  child      Child?      @relation(fields: [userId, childId], references: [userId, id], onDelete: NoAction, onUpdate: NoAction)
  paintings  Painting[]
  milestones Milestone[]
  deposits   Deposit[]

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, status])
  @@index([userId, childId])
  @@map("questlines")
}

model Deposit {
  userId       String        @db.Uuid
  id           String        @db.Uuid
  version      BigInt
  questlineId  String        @db.Uuid
  amountMinor  BigInt
  owedMinor    BigInt
  source       DepositSource
  childId      String?       @db.Uuid
  isMatch      Boolean
  partnerId    String?       @db.Uuid
  note         String?
  streakWeek   DateTime?     @db.Date
  earnedStreak Boolean
  createdAt    DateTime      @db.Timestamptz(3)

  questline Questline @relation(fields: [userId, questlineId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)
  child     Child?    @relation(fields: [userId, childId], references: [userId, id], onDelete: NoAction, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, questlineId])
  @@index([userId, childId])
  @@map("deposits")
}

model Milestone {
  userId      String    @db.Uuid
  id          String    @db.Uuid
  version     BigInt
  questlineId String    @db.Uuid
  percent     Int
  reachedAt   DateTime? @db.Timestamptz(3)

  questline Questline @relation(fields: [userId, questlineId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, questlineId])
  @@map("milestones")
}

model Painting {
  userId          String   @db.Uuid
  id              String   @db.Uuid
  version         BigInt
  questlineId     String   @db.Uuid
  sceneId         String
  seed            BigInt
  styleId         String
  imageRemotePath String?
  generatedAt     DateTime @db.Timestamptz(3)

  questline Questline @relation(fields: [userId, questlineId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, questlineId])
  @@map("paintings")
}

model PaintStyle {
  userId        String    @db.Uuid
  id            String    @db.Uuid
  version       BigInt
  name          String
  isPreset      Boolean
  promptText    String
  ownerFamilyId String    @db.Uuid
  createdAt     DateTime  @db.Timestamptz(3)
  appliedAt     DateTime? @db.Timestamptz(3)

  family Family @relation(fields: [userId, ownerFamilyId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@map("paintStyles")
}

enum QuestlineStatus {
  active
  completed
  archived
}

enum DepositSource {
  family
  childSave
}
