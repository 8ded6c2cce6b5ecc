# NOT YET RUN: no flow here has been tried on a phone, so labels in other apps may need mending.
# They erase the app's data. Install a release build, choose a long English article, and run:
#   maestro test -e APP_ID=<the id in app.config.ts> -e ARTICLE_URL=<its address> maestro
# On iOS, add: --exclude-tags android
flows:
  - flows/*
