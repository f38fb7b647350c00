FROM node:20-bookworm-slim AS build
WORKDIR /srv
COPY . .
RUN npm run build \
  && npx --yes "$(node -p "require('./package.json').packageManager")" \
    --filter @ideas/api deploy --prod --legacy /out/apps/api \
  && mkdir /out/apps/mobile && cp -r apps/mobile/dist /out/apps/mobile/

FROM node:20-bookworm-slim
WORKDIR /srv
COPY --from=build /out .
RUN mkdir /data && chown node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "apps/api/dist/main.js"]
