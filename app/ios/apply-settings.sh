#!/bin/sh
# An Xcode build phase: refuses settings that would give a broken app, and bundles Firebase's if there are any.
set -eu

fail() {
    echo "error: $1" >&2
    exit 1
}

server_url=$(sed -n 's/^SERVER_URL=//p' "$SRCROOT/../.env" | tr -d "\"'\r")

case "$server_url" in
    *"://$LINK_HOST" | *"://$LINK_HOST"[:/]*) ;;
    *) fail "The host of SERVER_URL has changed. Run pod install again." ;;
esac

if [ "$CONFIGURATION" = Release ] && [ "${server_url%%:*}" != https ]; then
    fail "A release build needs an https SERVER_URL in app/.env."
fi

resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
    cp "$SRCROOT/GoogleService-Info.plist" "$resources/"
else
    rm -f "$resources/GoogleService-Info.plist"
fi
