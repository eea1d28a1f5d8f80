<resources>
    <color name="hero">#0E2A8F</color>
    <color name="primary">#1747E6</color>
    <color name="page">#F6F7F9</color>
</resources>
