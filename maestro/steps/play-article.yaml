appId: ${APP_ID}
---
- launchApp:
    clearState: true
- runFlow: save-article.yaml
- tapOn:
    id: item-row
- tapOn: Play
- assertVisible: Pause
