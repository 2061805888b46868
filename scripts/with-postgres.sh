#!/bin/sh
# Runs a command beside a throw-away cluster of Debian's PostgreSQL, named in TEST_DATABASE_URL.
exec pg_virtualenv -t -o max_connections=300 sh -c \
    'TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/postgres" exec "$@"' sh "$@"
