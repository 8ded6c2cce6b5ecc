appId: ${APP_ID}
name: "Acceptance 7: Background controls"
tags: [not-yet-run, android]
---
- runFlow: ../steps/play-article.yaml
- pressKey: Lock
- repeat:
    times: 6
    commands:
      - pressKey: Remote Media Fast Forward
- pressKey: Remote Media Play Pause
# The phone must have no passcode.
- pressKey: Power
- swipe:
    direction: UP
- launchApp:
    stopApp: false
- assertVisible: Play
- assertVisible:
    id: sentence-([6-9]|\d\d+)-current
