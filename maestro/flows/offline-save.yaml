appId: ${APP_ID}
name: "Acceptance 11: Offline save"
tags: [not-yet-run, android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
- runFlow: ../steps/save-article.yaml
- tapOn:
    id: item-row
- assertVisible: You are offline.*
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible:
      id: sentence-0.*
    timeout: 60000
