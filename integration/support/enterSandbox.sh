# Process 1 of a sandbox (see sandbox.js): prepares its private mounts, then runs "$@".
set -eu

# resolv.conf can be a symbolic link into /run, which the tmpfs hides.
resolver_file=$(readlink -m /etc/resolv.conf)
mount -t tmpfs tmpfs /run
mkdir -p "$SANDBOX_DIRECTORY" "$(dirname "$resolver_file")"
[ -e "$resolver_file" ] || touch "$resolver_file"
touch "$SANDBOX_DIRECTORY/resolv.conf"
mount --bind "$SANDBOX_DIRECTORY/resolv.conf" "$resolver_file"

openssl ecparam -name prime256v1 -genkey -out "$SANDBOX_DIRECTORY/ca.key"
openssl req -x509 -subj '/CN=Porchlight Test CA' \
  -key "$SANDBOX_DIRECTORY/ca.key" -out "$SANDBOX_DIRECTORY/ca.pem"

ip link set lo up

# Without exec: as process 1, the command would ignore Ctrl-C and reap no orphans.
NODE_EXTRA_CA_CERTS="$SANDBOX_DIRECTORY/ca.pem" "$@"
exit
