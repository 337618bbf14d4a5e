model Chore {
  userId       String           @db.Uuid
  id           String           @db.Uuid
  version      BigInt
  childId      String           @db.Uuid
  title        String
  icon         String?
  rewardMinor  BigInt
  repeat       ChoreRepeat
  weekdays     Int[]
  active       Boolean
  isRemoved    Boolean
  latestPeriod String?
  latestState  CompletionState?
  createdAt    DateTime         @db.Timestamptz(3)

  child       Child             @relation(fields: [userId, childId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)
  completions ChoreCompletion[]

  @@id([userId, id])
  @@unique([userId, childId, id])
  @@index([userId, version])
  @@index([userId, active])
  @@map("chores")
}

model ChoreCompletion {
  userId      String          @db.Uuid
  id          String          @db.Uuid
  version     BigInt
  choreId     String          @db.Uuid
  childId     String          @db.Uuid
  period      String
  state       CompletionState
  rewardMinor BigInt
  approvals   Int
  markedAt    DateTime        @db.Timestamptz(3)
  decidedAt   DateTime?       @db.Timestamptz(3)

  chore Chore @relation(fields: [userId, childId, choreId], references: [userId, childId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, state])
  @@index([userId, childId, choreId])
  @@map("choreCompletions")
}

enum ChoreRepeat {
  none
  daily
  weekly
}

enum CompletionState {
  pending
  approved
  rejected
}
