// The tables that Prisma reads and writes, one statement at a time. The migrations are the source
// of truth, and a test holds each model to them. Whatever locks or asks who can see an idea is SQL.

generator client {
  provider     = "prisma-client"
  output       = "../src/generated"
  moduleFormat = "cjs"
  compilerBuild = "small"
}

datasource db {
  provider = "postgresql"
}

model Profile {
  id                  String      @id @db.Uuid
  authSubject         String      @unique @map("auth_subject")
  displayName         String?     @map("display_name")
  handle              String?     @unique
  inviteCode          String      @unique @map("invite_code")
  createdAt           DateTime    @map("created_at") @db.Timestamptz(3)
  trialEndsAt         DateTime    @map("trial_ends_at") @db.Timestamptz(3)
  proExpiresAt        DateTime?   @map("pro_expires_at") @db.Timestamptz(3)
  deletionRequestedAt DateTime?   @map("deletion_requested_at") @db.Timestamptz(3)
  deletionDecidedAt   DateTime?   @map("deletion_decided_at") @db.Timestamptz(3)
  ledgerBehind        Boolean     @map("ledger_behind")
  alertShared         Boolean     @map("alert_shared")
  alertComment        Boolean     @map("alert_comment")
  alertRating         Boolean     @map("alert_rating")
  credential          Credential?

  @@map("profile")
}

model Credential {
  profileId        String    @id @map("profile_id") @db.Uuid
  email            String    @unique
  passwordHash     String    @map("password_hash")
  emailConfirmedAt DateTime? @map("email_confirmed_at") @db.Timestamptz(3)
  termsAcceptedAt  DateTime  @map("terms_accepted_at") @db.Timestamptz(3)
  profile          Profile   @relation(fields: [profileId], references: [id], onDelete: Cascade)

  @@map("credential")
}

model Session {
  tokenHash  String   @id @map("token_hash")
  profileId  String   @map("profile_id") @db.Uuid
  createdAt  DateTime @map("created_at") @db.Timestamptz(3)
  lastUsedAt DateTime @map("last_used_at") @db.Timestamptz(3)

  @@map("session")
}

model EndedSession {
  tokenHash String   @id @map("token_hash")
  erasesAt  DateTime @map("erases_at") @db.Timestamptz(3)
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("ended_session")
}

model OneTimeCode {
  codeHash  String   @id @map("code_hash")
  profileId String   @map("profile_id") @db.Uuid
  purpose   String
  challenge String?
  expiresAt DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("one_time_code")
}

model Attempt {
  subject  String
  purpose  String
  origin   String
  count    Int
  resetsAt DateTime @map("resets_at") @db.Timestamptz(3)

  @@id([subject, purpose, origin])
  @@map("attempt")
}

model OutgoingMail {
  id            String   @id @db.Uuid
  profileId     String?  @map("profile_id") @db.Uuid
  recipient     String
  subject       String
  body          String
  nextAttemptAt DateTime @map("next_attempt_at") @db.Timestamptz(3)
  expiresAt     DateTime @map("expires_at") @db.Timestamptz(3)

  @@map("outgoing_mail")
}

model MediaFile {
  key          String    @id
  ownerId      String    @map("owner_id") @db.Uuid
  ideaId       String?   @map("idea_id") @db.Uuid
  contentType  String    @map("content_type")
  bytes        Int
  uploadHash   String    @map("upload_hash")
  discardAfter DateTime? @map("discard_after") @db.Timestamptz(3)

  @@map("media_file")
}
