model User {
  id        String   @id @default(uuid()) @db.Uuid
  /// An e-mail address or a phone number.
  address   String   @unique
  /// Its place in the order of sign-ups.
  number    Int      @unique
  createdAt DateTime @db.Timestamptz(3)
  /// The highest version among the account's rows, and the cursor that stands for it.
  version   BigInt   @default(0)
  head      String   @default("0")

  sessions        Session[]
  family          Family?
  appliedChanges  AppliedChange[]
  deletions       Deletion[]
  images          Image[]
  repaintCounters RepaintCounter[]

  @@map("users")
}

/// One row. Unlike a sequence it has no gaps, and a restore puts it back exactly.
model SignUpTally {
  id    Int @id
  total Int

  @@map("signUpTally")
}

model Session {
  id         String   @id @default(uuid()) @db.Uuid
  userId     String   @db.Uuid
  lastUsedAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@map("sessions")
}

model SignInCode {
  addressHash String   @id
  codeHash    String
  triesLeft   Int
  expiresAt   DateTime @db.Timestamptz(3)

  @@map("signInCodes")
}

/// The columns, and their order, are rate-limiter-flexible's.
model RateCounter {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?

  @@map("rateCounters")
}

model AppliedChange {
  userId  String @db.Uuid
  id      String @db.Uuid
  /// The account's version after the push that applied it, and that push's random stamp.
  version BigInt
  stamp   Int

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
  @@map("appliedChanges")
}

model Deletion {
  userId    String @db.Uuid
  id        String @db.Uuid
  tableName String
  version   BigInt

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id, tableName])
  @@index([userId, version])
  @@map("deletions")
}
