@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";

@layer theme {
  :root {
    @variant light {
      --color-shade-1: #ffffff;
      --color-shade-2: #f4f4f2;
      --color-shade-3: #ebeae6;
      --color-shade-4: #e4e3df;
      --color-shade-5: #c9c7c1;
      --color-shade-6: #aba9a2;
      --color-shade-7: #8b8982;
      --color-shade-8: #64625c;
      --color-shade-9: #3d3c38;
      --color-shade-10: #1c1b19;

      --color-ground: var(--color-shade-2);
      --color-card: var(--color-shade-1);
      --color-ink: var(--color-shade-10);
      --color-soft: var(--color-shade-8);
      --color-hairline: var(--color-shade-4);
      --color-well: var(--color-shade-3);
      --color-edge: var(--color-shade-7);
      --color-marigold: #ffb627;
      --color-on-marigold: #231600;
      --color-amber: #935200;
      --color-wash: #fff3d6;
      --color-star: #c97a00;
      --color-alert: #c22f2a;
      --color-on-alert: #ffffff;
      --color-alert-wash: #fdeceb;
      --color-good: #1d7044;

      /* The same colours, under the names that heroui-native reads. */
      --background: var(--color-ground);
      --foreground: var(--color-ink);
      --surface: var(--color-card);
      --muted: var(--color-soft);
      --default: var(--color-well);
      --accent: var(--color-marigold);
      --accent-foreground: var(--color-on-marigold);
      --danger: var(--color-alert);
      --danger-foreground: var(--color-on-alert);
      --field-background: var(--color-card);
      --field-placeholder: var(--color-soft);
      --focus: var(--color-amber);
    }

    @variant dark {
      --color-shade-1: #121211;
      --color-shade-2: #1e1e1c;
      --color-shade-3: #2b2a28;
      --color-shade-4: #33322f;
      --color-shade-5: #484743;
      --color-shade-6: #605e59;
      --color-shade-7: #7a7872;
      --color-shade-8: #aba9a2;
      --color-shade-9: #d6d4ce;
      --color-shade-10: #f5f4f1;

      --color-ground: var(--color-shade-1);
      --color-card: var(--color-shade-2);
      --color-ink: var(--color-shade-10);
      --color-soft: var(--color-shade-8);
      --color-hairline: var(--color-shade-4);
      --color-well: var(--color-shade-3);
      --color-edge: var(--color-shade-7);
      --color-marigold: #ffb627;
      --color-on-marigold: #231600;
      --color-amber: #ffc657;
      --color-wash: #382a0c;
      --color-star: #ffb627;
      --color-alert: #ff8a80;
      --color-on-alert: #2b0705;
      --color-alert-wash: #3a1c1a;
      --color-good: #6fd39b;

      /* The same colours, under the names that heroui-native reads. */
      --background: var(--color-ground);
      --foreground: var(--color-ink);
      --surface: var(--color-card);
      --muted: var(--color-soft);
      --default: var(--color-well);
      --accent: var(--color-marigold);
      --accent-foreground: var(--color-on-marigold);
      --danger: var(--color-alert);
      --danger-foreground: var(--color-on-alert);
      --field-background: var(--color-card);
      --field-placeholder: var(--color-soft);
      --focus: var(--color-amber);
    }
  }
}

/* heroui-native mixes this colour at run time, and in a browser cannot parse its own result. */
@theme inline static {
  --color-default-hover: var(--default);
}

/* A phone's field has no corner to drag. */
@layer base {
  textarea {
    resize: none;
  }
}
