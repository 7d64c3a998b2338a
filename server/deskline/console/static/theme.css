/* Maps Deskline's palette onto the variables of Tabler, which starlette-admin uses. */
html:root[data-bs-theme][data-bs-theme-base] {
  --tblr-font-sans-serif: var(--font);
  --tblr-body-bg: var(--background);
  --tblr-body-color: var(--foreground);
  --tblr-emphasis-color: var(--foreground);
  --tblr-secondary: var(--muted);
  --tblr-secondary-color: var(--muted);
  --tblr-muted: var(--muted);
  --tblr-bg-surface: var(--surface);
  --tblr-bg-forms: var(--surface);
  --tblr-bg-surface-secondary: var(--control);
  --tblr-bg-surface-tertiary: var(--background);
  --tblr-border-color: var(--border);
  --tblr-border-color-translucent: var(--border);
  --tblr-primary: var(--primary-fill);
  --tblr-primary-darken: color-mix(in srgb, var(--primary-fill) 85%, black);
  --tblr-primary-rgb: 0, 87, 255;
  --tblr-link-color: var(--primary);
  --tblr-link-hover-color: var(--primary);
  --tblr-success: var(--success);
  --tblr-warning: var(--warning);
  --tblr-danger: var(--danger);
  --tblr-info: var(--primary);
  --tblr-form-invalid-color: var(--danger);
  --tblr-border-radius: 10px;
  --tblr-border-radius-lg: 16px;
}

a {
  color: var(--primary);
}

h1 {
  margin: 0;
  font-size: 28px;
  font-weight: 700;
}

pre {
  background: var(--control);
  color: var(--foreground);
}

.card {
  --tblr-card-border-radius: 16px;
  --tblr-card-inner-border-radius: 15px;
}

.card-title {
  font-weight: 600;
}

.btn-danger {
  --tblr-btn-bg: var(--danger-fill);
  --tblr-btn-hover-bg: var(--danger-fill);
}

.form-control:not(.is-invalid, :focus),
.form-check-input:not(:checked),
.input-group > .btn,
.select2-container--default .select2-selection--multiple {
  border-color: var(--outline);
}

.form-hint {
  margin-top: 4px;
}

.form-check-input[type="checkbox"]:not(.field-boolean) {
  border-radius: 5px;
}

.form-control.is-invalid {
  background-image: none;
}

/* An error message takes the place of the hint. */
.is-invalid > .form-hint {
  display: none;
}

.field-boolean + .form-check-label {
  color: var(--muted);
}

.modal-content,
.dropdown-menu {
  border: 1px solid color-mix(in srgb, var(--outline) 40%, transparent);
}

.modal-header {
  border-bottom: 0;
  background: transparent;
}

.modal-header:not(.d-none) + .modal-body {
  padding-top: 0;
}

body .select2-dropdown {
  border-color: var(--outline);
  background: var(--surface);
}

body .select2-container--default .select2-results__option {
  padding: 8px 12px;
}

body .select2-container--default .select2-results__option--selected {
  background: var(--control);
}

body .select2-container--default .select2-results__option--highlighted.select2-results__option {
  background: var(--primary-fill);
}

.btn-ghost-primary {
  --tblr-btn-color: var(--primary);
}
