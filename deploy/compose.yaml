name: idea-sharing

x-service: &service
  restart: unless-stopped
  # journald can expire logs by age; Docker's own drivers only by size.
  logging: { driver: journald }

services:
  proxy:
    <<: *service
    image: caddy:2
    ports: ["80:80", "443:443"]
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    volumes: ["./Caddyfile:/etc/caddy/Caddyfile:ro", "certificates:/data"]
    networks:
      default: { ipv4_address: 172.28.0.2 }

  api:
    <<: *service
    build: { context: .., dockerfile: deploy/Dockerfile }
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN}
      DATABASE_URL: postgres://ideas:${POSTGRES_PASSWORD}@database/ideas
      TRUSTED_PROXIES: 172.28.0.2
    volumes: ["media:/data", "./keys:/keys:ro"]
    stop_grace_period: 30s
    depends_on:
      database: { condition: service_healthy }

  database:
    <<: *service
    image: postgres:17
    # An error's detail and parameters can quote an address or an id.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: ideas
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U ideas
      interval: 5s

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.0.0/24, ip_range: 172.28.0.128/25 }]

volumes:
  certificates:
  database:
  media:
