<!-- These repeat src/design-system/tokens/colors.ts for the launch screen and the system's dialogs. -->
<resources>
    <color name="page">#F8FAFC</color>
    <color name="primary">#1E3A8A</color>
    <color name="launch_icon_background">#132B66</color>
</resources>
