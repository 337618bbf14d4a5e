/// An uploaded painting or a Paint Studio preview. Not synced: a painting row refers to it by path.
model Image {
  userId      String   @db.Uuid
  id          String   @db.Uuid
  contentType String
  bytes       Bytes
  /// After this time the image exists only while a painting refers to it.
  expiresAt   DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
  @@map("images")
}

model RepaintCounter {
  userId       String   @db.Uuid
  /// The first day of a calendar month in the family's time zone.
  month        DateTime @db.Date
  repaintCount Int

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, month])
  @@map("repaintCounters")
}
