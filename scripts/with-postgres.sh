#!/bin/sh
# Runs a command beside a throw-away cluster of Debian's PostgreSQL, named in TEST_DATABASE_URL.
# The locale is named because a shell that has none would give a cluster that knows no UTF-8.
exec pg_virtualenv -t -c '--locale C.UTF-8' -o max_connections=300 sh -c \
    'TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/postgres" exec "$@"' sh "$@"
