FROM node:20-bookworm-slim AS portal
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
RUN EXPO_NO_TELEMETRY=1 npm run build:portal

FROM python:3.11-slim-bookworm
COPY server /source/server
# As constraints, the lock file pins the versions without installing the test tools.
RUN pip install --no-cache-dir --constraint /source/server/requirements.txt /source/server \
    && rm -r /source \
    && useradd --system --create-home --home-dir /var/lib/readback readback
COPY --from=portal /source/dist /usr/share/readback/portal
USER readback
WORKDIR /var/lib/readback
EXPOSE 8000
CMD ["python", "-m", "readback.main"]
