model Jar {
  userId        String    @db.Uuid
  id            String    @db.Uuid
  version       BigInt
  childId       String    @db.Uuid
  kind          JarKind
  balanceMinor  BigInt
  owedMinor     BigInt
  promisedMinor BigInt
  cashMovedAt   DateTime? @db.Timestamptz(3)
  lastCountId   String?   @db.Uuid

  child        Child            @relation(fields: [userId, childId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)
  transactions JarTransaction[]

  @@id([userId, id])
  @@unique([userId, childId, id])
  @@map("jars")
}

/// History outlives the Questline or deposit that it names, so its origin has no foreign key.
model JarTransaction {
  userId      String             @db.Uuid
  id          String             @db.Uuid
  version     BigInt
  jarId       String             @db.Uuid
  childId     String             @db.Uuid
  amountMinor BigInt
  owedMinor   BigInt
  kind        JarTransactionKind
  note        String?
  createdAt   DateTime           @db.Timestamptz(3)
  entryId     String             @db.Uuid
  step        Int
  steps       Int
  otherJar    JarKind?
  isUndone    Boolean
  isReversal  Boolean
  choreId     String?            @db.Uuid
  period      String?
  questlineId String?            @db.Uuid
  depositId   String?            @db.Uuid

  jar Jar @relation(fields: [userId, childId, jarId], references: [userId, childId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, childId, jarId])
  @@map("jarTransactions")
}

model Allowance {
  userId      String    @db.Uuid
  id          String    @db.Uuid
  version     BigInt
  childId     String    @db.Uuid
  amountMinor BigInt
  weekday     Int
  lastPaidOn  DateTime? @db.Date
  nextDueOn   DateTime  @db.Date

  child Child @relation(fields: [userId, childId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, childId])
  @@map("allowances")
}

model InterestSetting {
  userId        String   @db.Uuid
  id            String   @db.Uuid
  version       BigInt
  childId       String   @db.Uuid
  weeklyRateBp  Int
  lastAppliedOn DateTime @db.Date

  child Child @relation(fields: [userId, childId], references: [userId, id], onDelete: Cascade, onUpdate: NoAction)

  @@id([userId, id])
  @@index([userId, version])
  @@index([userId, childId])
  @@map("interestSettings")
}

enum JarKind {
  save
  spend
  share
}

enum JarTransactionKind {
  add
  spend
  give
  move
  chore
  allowance
  interest
  questline
  correction
}
