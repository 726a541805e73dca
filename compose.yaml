x-readback: &readback
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://readback:${POSTGRES_PASSWORD:?set it in .env}@postgres/readback
    REDIS_URL: redis://redis:6379/0
    STORAGE_DIR: /var/lib/readback
    PORTAL_DIR: /usr/share/readback/portal
    HOST: 0.0.0.0
  volumes:
    - storage:/var/lib/readback

x-after-migration: &after-migration
  migrate:
    condition: service_completed_successfully
  redis:
    condition: service_started

services:
  migrate:
    <<: *readback
    command: readback migrate
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *readback
    depends_on: *after-migration
    restart: unless-stopped
    # A reverse proxy on the host terminates TLS.
    ports:
      - 127.0.0.1:8000:8000

  worker:
    <<: *readback
    command: celery --quiet --app readback.worker worker --beat
    depends_on: *after-migration
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: readback
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    healthcheck:
      test: pg_isready --username readback --host localhost
      interval: 5s
    restart: unless-stopped
    volumes:
      - database:/var/lib/postgresql/data

  redis:
    image: redis:7
    restart: unless-stopped

volumes:
  database:
  storage:
