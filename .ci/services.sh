# Installs and starts PostgreSQL, SeaweedFS and a small disk, all on this machine only, and names
# them in the environment. They go when the shell that sourced this file ends. For Debian.

as_root() { if [ "$(id -u)" = 0 ]; then "$@"; else sudo "$@"; fi; }

apt_install() {
  dpkg -s "$@" >/dev/null 2>&1 && return
  as_root apt-get update -qq
  as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@" >/dev/null
}

free_port() {
  node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => s.close(console.log(`${s.address().port}`)))'
}

start_postgres() {
  apt_install postgresql
  local bin port as_owner=''
  bin=$(ls -dv /usr/lib/postgresql/*/bin | tail -n 1)
  port=$(free_port)
  mkdir "$services/postgres"
  # PostgreSQL refuses to run as root.
  if [ "$(id -u)" = 0 ]; then
    chown postgres "$services/postgres"
    as_owner='runuser -u postgres --'
  fi
  (cd / && $as_owner "$bin/initdb" -A trust -E UTF8 -U postgres -D "$services/postgres" >/dev/null)
  pg_ctl="cd / && $as_owner $bin/pg_ctl -s -D $services/postgres -l $services/postgres/log"
  sh -c "$pg_ctl start -o '-p $port -h 127.0.0.1 -k $services/postgres -c max_connections=300'"
  postgres_url="postgres://postgres@127.0.0.1:$port/postgres"
  export TEST_DATABASE_RESTART="$pg_ctl restart -m fast"
  export TEST_DATABASE_PID_FILE="$services/postgres/postmaster.pid"
}

start_seaweedfs() {
  local home="${XDG_CACHE_HOME:-$HOME/.cache}/travel-memory-ci/seaweedfs" flags=() part port
  [ -x "$home/bin/weed" ] || micromamba create -q -y -p "$home" -c conda-forge seaweedfs
  for part in master volume filer s3; do
    port=$(free_port)
    flags+=("-$part.port=$port" "-$part.port.grpc=$(free_port)")
  done
  export TEST_S3_ENDPOINT="http://127.0.0.1:$port"
  mkdir "$services/seaweedfs"
  (
    cd "$services/seaweedfs"
    AWS_ACCESS_KEY_ID=test AWS_SECRET_ACCESS_KEY=test-secret exec "$home/bin/weed" server -dir=. \
      -ip=127.0.0.1 -s3 -s3.port.iceberg=0 -master.telemetry=false -master.volumeSizeLimitMB=64 \
      -volume.max=200 -volume.minFreeSpace=50MiB "${flags[@]}" >log 2>&1
  ) &
  weed_pid=$!
  export TEST_S3_PID=$weed_pid
  disown
  curl -s -o /dev/null --noproxy '*' --retry 90 --retry-delay 1 --retry-connrefused "$TEST_S3_ENDPOINT" ||
    { tail "$services/seaweedfs/log"; return 1; }
}

mount_small_disk() {
  mkdir "$services/disk"
  as_root mount -t tmpfs -o size=16m tmpfs "$services/disk"
  export TEST_SMALL_DISK="$services/disk"
}

stop_services() {
  [ -z "${weed_pid:-}" ] || kill -9 "$weed_pid" || true
  [ -z "${pg_ctl:-}" ] || sh -c "$pg_ctl stop -m immediate" || true
  [ -z "${TEST_SMALL_DISK:-}" ] || as_root umount -l "$TEST_SMALL_DISK" || true
  rm -rf "$services"
}

services=$(mktemp -d)
chmod 755 "$services"
trap stop_services EXIT
