packages:
  - apps/*
  - packages/*
  - tooling/*
  - e2e
  - bench

catalog:
  "@types/node": ^20.19.0
  fast-check: ^4.3.0
  typescript: 5.9.3
  vitest: ^4.0.0
  zod: 4.7.3

onlyBuiltDependencies: []

ignoredBuiltDependencies:
  - "@firebase/util"
  - "@prisma/engines"
  - "@scarf/scarf"
  - argon2
  - esbuild
  - prisma
  - protobufjs
