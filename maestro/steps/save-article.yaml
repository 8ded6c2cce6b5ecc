appId: ${APP_ID}
---
- tapOn: Enter URL.*
- tapOn:
    id: url-input
- inputText: ${ARTICLE_URL}
- tapOn: Save
- extendedWaitUntil:
    visible:
      id: item-row
    timeout: 30000
