-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateEnum
CREATE TYPE "ChoreRepeat" AS ENUM ('none', 'daily', 'weekly');

-- CreateEnum
CREATE TYPE "CompletionState" AS ENUM ('pending', 'approved', 'rejected');

-- CreateEnum
CREATE TYPE "ScoreReason" AS ENUM ('deposit', 'chore', 'lesson', 'goal', 'streak');

-- CreateEnum
CREATE TYPE "JarKind" AS ENUM ('save', 'spend', 'share');

-- CreateEnum
CREATE TYPE "JarTransactionKind" AS ENUM ('add', 'spend', 'give', 'move', 'chore', 'allowance', 'interest', 'questline', 'correction');

-- CreateEnum
CREATE TYPE "QuestlineStatus" AS ENUM ('active', 'completed', 'archived');

-- CreateEnum
CREATE TYPE "DepositSource" AS ENUM ('family', 'childSave');

-- CreateTable
CREATE TABLE "users" (
    "id" UUID NOT NULL,
    "address" TEXT NOT NULL,
    "number" INTEGER NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "version" BIGINT NOT NULL DEFAULT 0,
    "head" TEXT NOT NULL DEFAULT '0',

    CONSTRAINT "users_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "signUpTally" (
    "id" INTEGER NOT NULL,
    "total" INTEGER NOT NULL,

    CONSTRAINT "signUpTally_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "sessions" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "lastUsedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "sessions_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "signInCodes" (
    "addressHash" TEXT NOT NULL,
    "codeHash" TEXT NOT NULL,
    "triesLeft" INTEGER NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "signInCodes_pkey" PRIMARY KEY ("addressHash")
);

-- CreateTable
CREATE TABLE "rateCounters" (
    "key" VARCHAR(255) NOT NULL,
    "points" INTEGER NOT NULL DEFAULT 0,
    "expire" BIGINT,

    CONSTRAINT "rateCounters_pkey" PRIMARY KEY ("key")
);

-- CreateTable
CREATE TABLE "appliedChanges" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "stamp" INTEGER NOT NULL,

    CONSTRAINT "appliedChanges_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "deletions" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "tableName" TEXT NOT NULL,
    "version" BIGINT NOT NULL,

    CONSTRAINT "deletions_pkey" PRIMARY KEY ("userId","id","tableName")
);

-- CreateTable
CREATE TABLE "chores" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "childId" UUID NOT NULL,
    "title" TEXT NOT NULL,
    "icon" TEXT,
    "rewardMinor" BIGINT NOT NULL,
    "repeat" "ChoreRepeat" NOT NULL,
    "weekdays" INTEGER[],
    "active" BOOLEAN NOT NULL,
    "isRemoved" BOOLEAN NOT NULL,
    "latestPeriod" TEXT,
    "latestState" "CompletionState",
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "chores_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "choreCompletions" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "choreId" UUID NOT NULL,
    "childId" UUID NOT NULL,
    "period" TEXT NOT NULL,
    "state" "CompletionState" NOT NULL,
    "rewardMinor" BIGINT NOT NULL,
    "approvals" INTEGER NOT NULL,
    "markedAt" TIMESTAMPTZ(3) NOT NULL,
    "decidedAt" TIMESTAMPTZ(3),

    CONSTRAINT "choreCompletions_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "families" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "ownerUserId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "currency" TEXT NOT NULL,
    "timeZone" TEXT NOT NULL,
    "pinHash" TEXT NOT NULL,
    "pinResetAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "families_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "children" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "familyId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "birthYear" INTEGER,
    "colour" TEXT NOT NULL,
    "spendPercent" INTEGER NOT NULL,
    "sharePercent" INTEGER NOT NULL,
    "pausedFrom" DATE,
    "pausedUntil" DATE,
    "lastAllowanceOn" DATE,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "children_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "scores" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "points" INTEGER NOT NULL,
    "firstWeek" DATE,
    "weeklyDeposits" INTEGER[],

    CONSTRAINT "scores_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "scoreEvents" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "familyId" UUID NOT NULL,
    "points" INTEGER NOT NULL,
    "reason" "ScoreReason" NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "scoreEvents_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "lessonProgress" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "lessonId" TEXT NOT NULL,
    "familyId" UUID NOT NULL,
    "completedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "lessonProgress_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "images" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "contentType" TEXT NOT NULL,
    "bytes" BYTEA NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "images_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "repaintCounters" (
    "userId" UUID NOT NULL,
    "month" DATE NOT NULL,
    "repaintCount" INTEGER NOT NULL,

    CONSTRAINT "repaintCounters_pkey" PRIMARY KEY ("userId","month")
);

-- CreateTable
CREATE TABLE "jars" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "childId" UUID NOT NULL,
    "kind" "JarKind" NOT NULL,
    "balanceMinor" BIGINT NOT NULL,
    "owedMinor" BIGINT NOT NULL,
    "promisedMinor" BIGINT NOT NULL,
    "cashMovedAt" TIMESTAMPTZ(3),
    "lastCountId" UUID,

    CONSTRAINT "jars_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "jarTransactions" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "jarId" UUID NOT NULL,
    "childId" UUID NOT NULL,
    "amountMinor" BIGINT NOT NULL,
    "owedMinor" BIGINT NOT NULL,
    "kind" "JarTransactionKind" NOT NULL,
    "note" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "entryId" UUID NOT NULL,
    "step" INTEGER NOT NULL,
    "steps" INTEGER NOT NULL,
    "otherJar" "JarKind",
    "isUndone" BOOLEAN NOT NULL,
    "isReversal" BOOLEAN NOT NULL,
    "choreId" UUID,
    "period" TEXT,
    "questlineId" UUID,
    "depositId" UUID,

    CONSTRAINT "jarTransactions_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "allowances" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "childId" UUID NOT NULL,
    "amountMinor" BIGINT NOT NULL,
    "weekday" INTEGER NOT NULL,
    "lastPaidOn" DATE,
    "nextDueOn" DATE NOT NULL,

    CONSTRAINT "allowances_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "interestSettings" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "childId" UUID NOT NULL,
    "weeklyRateBp" INTEGER NOT NULL,
    "lastAppliedOn" DATE NOT NULL,

    CONSTRAINT "interestSettings_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "questlines" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "familyId" UUID NOT NULL,
    "childId" UUID,
    "title" TEXT NOT NULL,
    "targetMinor" BIGINT NOT NULL,
    "savedMinor" BIGINT NOT NULL,
    "owedMinor" BIGINT NOT NULL,
    "promisedMinor" BIGINT NOT NULL,
    "targetDate" DATE,
    "status" "QuestlineStatus" NOT NULL,
    "styleId" TEXT NOT NULL,
    "paintingId" UUID NOT NULL,
    "matchPercent" INTEGER NOT NULL,
    "bestMilestone" INTEGER NOT NULL,
    "awardId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "completedAt" TIMESTAMPTZ(3),

    CONSTRAINT "questlines_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "deposits" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "questlineId" UUID NOT NULL,
    "amountMinor" BIGINT NOT NULL,
    "owedMinor" BIGINT NOT NULL,
    "source" "DepositSource" NOT NULL,
    "childId" UUID,
    "isMatch" BOOLEAN NOT NULL,
    "partnerId" UUID,
    "note" TEXT,
    "streakWeek" DATE,
    "earnedStreak" BOOLEAN NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "deposits_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "milestones" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "questlineId" UUID NOT NULL,
    "percent" INTEGER NOT NULL,
    "reachedAt" TIMESTAMPTZ(3),

    CONSTRAINT "milestones_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "paintings" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "questlineId" UUID NOT NULL,
    "sceneId" TEXT NOT NULL,
    "seed" BIGINT NOT NULL,
    "styleId" TEXT NOT NULL,
    "imageRemotePath" TEXT,
    "generatedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "paintings_pkey" PRIMARY KEY ("userId","id")
);

-- CreateTable
CREATE TABLE "paintStyles" (
    "userId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "version" BIGINT NOT NULL,
    "name" TEXT NOT NULL,
    "isPreset" BOOLEAN NOT NULL,
    "promptText" TEXT NOT NULL,
    "ownerFamilyId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "appliedAt" TIMESTAMPTZ(3),

    CONSTRAINT "paintStyles_pkey" PRIMARY KEY ("userId","id")
);

-- CreateIndex
CREATE UNIQUE INDEX "users_address_key" ON "users"("address");

-- CreateIndex
CREATE UNIQUE INDEX "users_number_key" ON "users"("number");

-- CreateIndex
CREATE INDEX "sessions_userId_idx" ON "sessions"("userId");

-- CreateIndex
CREATE INDEX "deletions_userId_version_idx" ON "deletions"("userId", "version");

-- CreateIndex
CREATE INDEX "chores_userId_version_idx" ON "chores"("userId", "version");

-- CreateIndex
CREATE INDEX "chores_userId_active_idx" ON "chores"("userId", "active");

-- CreateIndex
CREATE UNIQUE INDEX "chores_userId_childId_id_key" ON "chores"("userId", "childId", "id");

-- CreateIndex
CREATE INDEX "choreCompletions_userId_version_idx" ON "choreCompletions"("userId", "version");

-- CreateIndex
CREATE INDEX "choreCompletions_userId_state_idx" ON "choreCompletions"("userId", "state");

-- CreateIndex
CREATE INDEX "choreCompletions_userId_childId_choreId_idx" ON "choreCompletions"("userId", "childId", "choreId");

-- CreateIndex
CREATE UNIQUE INDEX "families_userId_key" ON "families"("userId");

-- CreateIndex
CREATE INDEX "children_userId_version_idx" ON "children"("userId", "version");

-- CreateIndex
CREATE INDEX "scoreEvents_userId_version_idx" ON "scoreEvents"("userId", "version");

-- CreateIndex
CREATE INDEX "lessonProgress_userId_version_idx" ON "lessonProgress"("userId", "version");

-- CreateIndex
CREATE UNIQUE INDEX "jars_userId_childId_id_key" ON "jars"("userId", "childId", "id");

-- CreateIndex
CREATE INDEX "jarTransactions_userId_version_idx" ON "jarTransactions"("userId", "version");

-- CreateIndex
CREATE INDEX "jarTransactions_userId_childId_jarId_idx" ON "jarTransactions"("userId", "childId", "jarId");

-- CreateIndex
CREATE INDEX "allowances_userId_version_idx" ON "allowances"("userId", "version");

-- CreateIndex
CREATE INDEX "allowances_userId_childId_idx" ON "allowances"("userId", "childId");

-- CreateIndex
CREATE INDEX "interestSettings_userId_version_idx" ON "interestSettings"("userId", "version");

-- CreateIndex
CREATE INDEX "interestSettings_userId_childId_idx" ON "interestSettings"("userId", "childId");

-- CreateIndex
CREATE INDEX "questlines_userId_version_idx" ON "questlines"("userId", "version");

-- CreateIndex
CREATE INDEX "questlines_userId_status_idx" ON "questlines"("userId", "status");

-- CreateIndex
CREATE INDEX "questlines_userId_childId_idx" ON "questlines"("userId", "childId");

-- CreateIndex
CREATE INDEX "deposits_userId_version_idx" ON "deposits"("userId", "version");

-- CreateIndex
CREATE INDEX "deposits_userId_questlineId_idx" ON "deposits"("userId", "questlineId");

-- CreateIndex
CREATE INDEX "deposits_userId_childId_idx" ON "deposits"("userId", "childId");

-- CreateIndex
CREATE INDEX "milestones_userId_version_idx" ON "milestones"("userId", "version");

-- CreateIndex
CREATE INDEX "milestones_userId_questlineId_idx" ON "milestones"("userId", "questlineId");

-- CreateIndex
CREATE INDEX "paintings_userId_version_idx" ON "paintings"("userId", "version");

-- CreateIndex
CREATE INDEX "paintings_userId_questlineId_idx" ON "paintings"("userId", "questlineId");

-- CreateIndex
CREATE INDEX "paintStyles_userId_version_idx" ON "paintStyles"("userId", "version");

-- AddForeignKey
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "appliedChanges" ADD CONSTRAINT "appliedChanges_userId_fkey" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_userId_fkey" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "chores" ADD CONSTRAINT "chores_userId_childId_fkey" FOREIGN KEY ("userId", "childId") REFERENCES "children"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "choreCompletions" ADD CONSTRAINT "choreCompletions_userId_childId_choreId_fkey" FOREIGN KEY ("userId", "childId", "choreId") REFERENCES "chores"("userId", "childId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "families" ADD CONSTRAINT "families_userId_fkey" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "children" ADD CONSTRAINT "children_userId_familyId_fkey" FOREIGN KEY ("userId", "familyId") REFERENCES "families"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "scores" ADD CONSTRAINT "scores_userId_id_fkey" FOREIGN KEY ("userId", "id") REFERENCES "families"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "scoreEvents" ADD CONSTRAINT "scoreEvents_userId_familyId_fkey" FOREIGN KEY ("userId", "familyId") REFERENCES "families"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "lessonProgress" ADD CONSTRAINT "lessonProgress_userId_familyId_fkey" FOREIGN KEY ("userId", "familyId") REFERENCES "families"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "images" ADD CONSTRAINT "images_userId_fkey" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "repaintCounters" ADD CONSTRAINT "repaintCounters_userId_fkey" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "jars" ADD CONSTRAINT "jars_userId_childId_fkey" FOREIGN KEY ("userId", "childId") REFERENCES "children"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "jarTransactions" ADD CONSTRAINT "jarTransactions_userId_childId_jarId_fkey" FOREIGN KEY ("userId", "childId", "jarId") REFERENCES "jars"("userId", "childId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_userId_childId_fkey" FOREIGN KEY ("userId", "childId") REFERENCES "children"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "interestSettings" ADD CONSTRAINT "interestSettings_userId_childId_fkey" FOREIGN KEY ("userId", "childId") REFERENCES "children"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "questlines" ADD CONSTRAINT "questlines_userId_familyId_fkey" FOREIGN KEY ("userId", "familyId") REFERENCES "families"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "questlines" ADD CONSTRAINT "questlines_userId_childId_fkey" FOREIGN KEY ("userId", "childId") REFERENCES "children"("userId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "deposits" ADD CONSTRAINT "deposits_userId_questlineId_fkey" FOREIGN KEY ("userId", "questlineId") REFERENCES "questlines"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "deposits" ADD CONSTRAINT "deposits_userId_childId_fkey" FOREIGN KEY ("userId", "childId") REFERENCES "children"("userId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_userId_questlineId_fkey" FOREIGN KEY ("userId", "questlineId") REFERENCES "questlines"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "paintings" ADD CONSTRAINT "paintings_userId_questlineId_fkey" FOREIGN KEY ("userId", "questlineId") REFERENCES "questlines"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- AddForeignKey
ALTER TABLE "paintStyles" ADD CONSTRAINT "paintStyles_userId_ownerFamilyId_fkey" FOREIGN KEY ("userId", "ownerFamilyId") REFERENCES "families"("userId", "id") ON DELETE CASCADE ON UPDATE NO ACTION;

-- The rest is what Prisma's schema language cannot say.

INSERT INTO "signUpTally" ("id", "total") VALUES (1, 0);

-- Deleting an account reaches children and their deposits by different paths, so these two wait for the commit.
ALTER TABLE "questlines" ALTER CONSTRAINT "questlines_userId_childId_fkey" DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE "deposits" ALTER CONSTRAINT "deposits_userId_childId_fkey" DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE "signUpTally" ADD CHECK ("id" = 1);
ALTER TABLE "signInCodes" ADD CHECK ("triesLeft" >= 0);
ALTER TABLE "families" ADD CHECK ("ownerUserId" = "userId");
ALTER TABLE "scores" ADD CHECK ("points" >= 0);
ALTER TABLE "scoreEvents" ADD CHECK ("points" > 0);
ALTER TABLE "children"
    ADD CHECK ("spendPercent" >= 0 AND "sharePercent" >= 0 AND "spendPercent" + "sharePercent" <= 100);
ALTER TABLE "jars"
    ADD CHECK ("balanceMinor" >= 0),
    ADD CHECK ("owedMinor" BETWEEN 0 AND "balanceMinor"),
    ADD CHECK ("promisedMinor" >= "owedMinor");
ALTER TABLE "jarTransactions"
    ADD CHECK ("amountMinor" <> 0),
    ADD CHECK ("step" >= 0 AND "step" < "steps");
ALTER TABLE "questlines"
    ADD CHECK ("targetMinor" > 0),
    ADD CHECK ("savedMinor" >= 0),
    ADD CHECK ("owedMinor" BETWEEN 0 AND "savedMinor"),
    ADD CHECK ("promisedMinor" >= "owedMinor"),
    ADD CHECK ("matchPercent" BETWEEN 0 AND 100);
ALTER TABLE "deposits"
    ADD CHECK ("amountMinor" > 0),
    ADD CHECK ("owedMinor" BETWEEN 0 AND "amountMinor");
ALTER TABLE "milestones" ADD CHECK ("percent" IN (25, 50, 75, 100));
ALTER TABLE "chores" ADD CHECK ("rewardMinor" > 0);
ALTER TABLE "choreCompletions" ADD CHECK ("rewardMinor" > 0);
ALTER TABLE "allowances"
    ADD CHECK ("amountMinor" > 0),
    ADD CHECK ("weekday" BETWEEN 1 AND 7);
ALTER TABLE "interestSettings" ADD CHECK ("weeklyRateBp" BETWEEN 0 AND 1000);
