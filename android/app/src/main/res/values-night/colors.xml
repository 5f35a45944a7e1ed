<resources>
    <color name="page">#040814</color>
    <color name="primary">#F5C451</color>
</resources>
