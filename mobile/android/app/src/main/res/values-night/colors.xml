<resources>
    <color name="primary">#8FAAFF</color>
    <color name="page">#0F1115</color>
</resources>
