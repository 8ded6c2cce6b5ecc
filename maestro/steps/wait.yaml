# Maestro has no sleep, so this waits for something that never comes.
appId: ${APP_ID}
---
- extendedWaitUntil:
    visible:
      id: never-shown
    timeout: ${MILLISECONDS}
    optional: true
