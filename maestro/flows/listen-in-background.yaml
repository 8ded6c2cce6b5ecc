appId: ${APP_ID}
name: Speech goes on behind the home screen, and a kill keeps the place
tags: [not-yet-run]
---
- runFlow: ../steps/play-article.yaml
- pressKey: Home
- runFlow:
    file: ../steps/wait.yaml
    env:
      MILLISECONDS: 90000
- launchApp:
    stopApp: false
- assertVisible: Pause
- assertVisible:
    id: sentence-([5-9]|\d\d+)-current
- stopApp
- launchApp
- tapOn:
    id: item-row
- assertVisible: Play
- assertVisible:
    id: sentence-([5-9]|\d\d+)-current
